export const settings = {
  regions: 'Мои регионы',
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    message: 'Всё, что сохранено на этом устройстве, будет с него удалено.',
  },
};
