export interface Display {
  /** Stops the screen from sleeping, until the function it returns is called. */
  keepLit: () => () => void;
}
