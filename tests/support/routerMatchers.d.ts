// expo-router's testing library registers this matcher but does not declare it.
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
  }
}
