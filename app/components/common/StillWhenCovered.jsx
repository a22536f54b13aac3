// A phone shows the screen underneath during a swipe back, so it is kept current.
export default function StillWhenCovered({ children }) {
  return children;
}
