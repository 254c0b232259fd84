const address = new URLSearchParams(location.search);

/** What must be settled before the app launches comes from the page's address. */
export const flags = {
  /** The app fills the window, and no stand-in acts by itself. */
  bare: address.has("bare"),
  /** The database will not open, until `rig.storage.failOpen(false)`. */
  failOpen: address.has("failOpen"),
};
