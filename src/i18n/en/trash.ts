export const trash = {
  title: 'Recently deleted',
  confirmTitle: 'Delete “{{name}}”?',
  confirmMessage: 'You can restore it from Recently deleted in Settings for {{dayCount}} days.',
  deleted: '“{{name}}” deleted',
  restored: '“{{name}}” restored',
  emptyTitle: 'Nothing deleted',
  explanation:
    'Deleted orders, customers and products stay here for {{dayCount}} days. After that they are erased, with their photos.',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  erase: 'Erase now',
  eraseTitle: 'Erase “{{name}}”?',
  eraseMessage: 'It will be erased from all your devices, with its photos. This can’t be undone.',
  goneTitle: 'This was deleted',
  goneMessage: 'If that was recent, you can restore it from Recently deleted in Settings.',
};
