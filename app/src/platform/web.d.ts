declare module '*.woff2' {
  const url: string;
  export default url;
}

/** Expo writes the build's public settings in here. */
declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };
