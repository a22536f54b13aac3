/** Phones get new releases from their store; see the web twin. */
export default function watchReleases() {}
