/** A route's result that is JSON already, and is sent without being parsed and printed again. */
export class JsonText {
  constructor(readonly text: string) {}
}
