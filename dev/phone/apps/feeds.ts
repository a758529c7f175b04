export type FeedItem = [title: string, detail: string];

export const FEEDS = {
  posts: [
    ['Kitchen Notes', 'Day nine of the sourdough. It has opinions now.'],
    ['Night Trains', 'Every sleeper route, ranked by breakfast. A thread.'],
    ['Desk Plants', 'Reminder: it does not need more water.'],
    ['Odd Maps', 'The world, if it were drawn by herring.'],
    ['Slow Running', 'Overtaken by a pram again. Personal best.'],
    ['Tiny Museums', 'Four hundred pencil sharpeners and a very proud guide.'],
  ],
  chats: [
    ['Flat 4', 'Who has the big pan?'],
    ['Study group', 'Library at three, second floor'],
    ['Five-a-side', 'We need one more for Thursday'],
    ['Family', 'Sent a photo'],
    ['Book club', 'Nobody tell me the ending'],
  ],
  news: [
    ['Night trains return to the coast line', 'Travel · 4 min read'],
    ['The valley that replanted its own forest', 'Nature · 7 min read'],
    ['Why the tide tables were wrong all week', 'Science · 5 min read'],
    ['Ten hill walks you can reach by bus', 'Weekend · 6 min read'],
    ['A short history of the long lunch', 'Food · 9 min read'],
  ],
  calls: [
    ['Home', 'Yesterday · 12 min'],
    ['Dentist', 'Monday · 2 min'],
    ['Voicemail', 'Monday · 1 min'],
    ['Bike shop', 'Last week · missed'],
  ],
  settings: [
    ['Network', 'Wi-Fi, mobile data'],
    ['Display', 'Brightness, text size'],
    ['Sound', 'Volume, vibration'],
    ['Battery', 'Fully charged'],
    ['Accessibility', 'Switched from the panel'],
  ],
} satisfies Record<string, FeedItem[]>;
