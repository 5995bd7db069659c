// A browser is slow at its first use of storage and of each Intl format. This spends that time while the app's script is
// still on its way.
localStorage.getItem('');
new Date().toLocaleDateString(undefined, { dateStyle: 'full' });
(0).toLocaleString();
