export default {
  name: 'Bowball',
  slug: 'bowball',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
};
