import art from './art.json';
import books from './books.json';
import music from './music.json';

export const topics = [art, music, books];
