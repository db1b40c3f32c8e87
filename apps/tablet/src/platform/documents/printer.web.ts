// In a browser, expo-print ignores its HTML and prints the app's own page.
export const printer = null;
