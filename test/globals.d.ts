/** Sets the IANA time zone of `Date` until the end of the test. Available in `*.test.ts`. */
declare function setTimeZone(name: string): void;
