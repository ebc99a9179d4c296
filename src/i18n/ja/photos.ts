import type { photos as english } from '../en/photos';
import type { JapaneseText } from '../japaneseText';

export const photos: JapaneseText<typeof english> = {
  title: '写真',
  photo: '写真',
  photoNumber: '写真{{number}}',
  add: '写真を追加',
  takePhoto: '写真を撮る',
  chooseFromLibrary: 'ライブラリから選ぶ',
  progress: '写真を追加中（{{completedCount}}/{{totalCount}}）',
  position: '{{number}} / {{total}}',
  caption: 'キャプション',
  addCaption: 'キャプションを追加',
  editCaption: 'キャプションを編集',
  delete: '写真を削除',
  deleted: '写真を削除しました',
  missingTitle: 'まだこの端末にありません',
  missingMessage: 'iCloudから届くと表示されます。',
  damagedTitle: 'この写真は表示できません',
  problems: {
    permissionDenied: 'カメラまたは写真へのアクセスが許可されていません。設定から許可できます。',
    noCamera: 'この端末にはカメラがありません。ライブラリから選んでください。',
    limitReached: '写真は{{photoLimit}}枚までです。追加するには、ほかの写真を削除してください。',
    unreadable_other: '{{count}}枚の画像を読み込めなかったため、追加していません。',
    storageFull: '端末の空き容量がありません。空き容量を増やして、もう一度お試しください。',
  },
};
