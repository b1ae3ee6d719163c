// The Latin letters alone, in a browser's own format, weigh a quarter of the whole typeface.
export { default as Nunito_400Regular } from '@fontsource/nunito/files/nunito-latin-400-normal.woff2';
export { default as Nunito_700Bold } from '@fontsource/nunito/files/nunito-latin-700-normal.woff2';
