// Expo learns the bundle's address on first being asked, and can do so only while the script is
// loading. op-sqlite asks later, to find its worker.
new URL(import.meta.url);
