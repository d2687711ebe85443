type Reason =
  | 'timeout'
  | 'unreachable'
  | `http_${number}`
  | 'refused_or_cut_short'
  | 'malformed'
  | 'too_long'
  | 'wrong_language'
  | 'figure_not_given'
  | 'not_offered'
  | 'out_of_voice';

/** Why no usable reply came. It holds none of the request or the reply, so it is safe to log. */
export class AiFailure extends Error {
  constructor(readonly reason: Reason) {
    super(reason);
  }
}
