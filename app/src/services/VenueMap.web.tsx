/** A map in a browser would tell another host where the guest is going, so the web has only the link. */
export const VenueMap = () => null;
