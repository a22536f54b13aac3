// A phone's bundle holds every screen.
export default function loadSharedCodeOnDemand() {}
