import { StyleSheet } from 'react-native';

// `make(key)`, made once for each key. On the web it becomes a CSS class, which draws faster than an inline style.
export default function styleFor(make) {
  const styles = new Map();
  return (key) => {
    if (!styles.has(key)) styles.set(key, StyleSheet.create({ style: make(key) }).style);
    return styles.get(key);
  };
}
