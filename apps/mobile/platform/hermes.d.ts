// tsconfig.json stops at ES2022, since what Hermes lacks of later editions, such as `toSorted` and
// `Object.groupBy`, compiles and then throws on a phone. These two it has.
interface ReadonlyArray<T> {
  findLast<S extends T>(test: (value: T, index: number) => value is S): S | undefined;
  findLast(test: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(test: (value: T, index: number) => unknown): number;
}

// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- it adds to the built-in Array
interface Array<T> extends Pick<readonly T[], 'findLast' | 'findLastIndex'> {}
