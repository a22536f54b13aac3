const KEY = 'leave-claims.token';

// Browser tabs share one storage: when another signs in or out, this one must not go on as the old person.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) window.location.reload();
});

export default {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
