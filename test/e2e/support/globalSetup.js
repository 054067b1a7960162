import { serveWebBuild } from '../../../dev/webBuild.js';

export default async function startWebServer() {
  const { url, close } = await serveWebBuild();
  // Workers load playwright.config.js after this runs, and read their base URL from here.
  process.env.BOWBALL_URL = url;
  return close;
}
