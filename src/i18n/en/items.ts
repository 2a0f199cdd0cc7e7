export const items = {
  photo: {openSettings: 'Open Settings'},
};
