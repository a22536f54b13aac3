// On phones the native container detaches the tabs that are out of sight.
export default function TabLayer({ children }) {
  return children;
}
