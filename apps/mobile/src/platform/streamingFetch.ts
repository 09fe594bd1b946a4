// Expo's fetch gives the body as a stream on a phone, and is the browser's own on the web.
export { fetch as streamingFetch } from "expo/fetch";
