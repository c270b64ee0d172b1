/** Cases are plain data and functions, so that they run on Hermes as well as under Vitest. */
export interface Case {
  name: string;
  run: () => unknown;
  expected: unknown;
}
