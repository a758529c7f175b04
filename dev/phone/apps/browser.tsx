import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { foreground } from '../../services';
import { Feed } from './feed';
import { FEEDS } from './feeds';

const BOOKMARKS = ['news.example.com', 'videos.example.org', 'example.net'];

export function Browser(): ReactNode {
  const address = useStore(foreground, (state) => state.address);
  const [typed, setTyped] = useState(address ?? '');
  const visit = (next: string): void => {
    setTyped(next);
    foreground.setState({ address: next.trim() || null });
  };
  return (
    <>
      <input
        className="address-bar"
        aria-label="Address"
        placeholder="Type an address"
        inputMode="url"
        autoComplete="off"
        value={typed}
        onChange={({ target }) => setTyped(target.value)}
        onKeyDown={({ key }) => key === 'Enter' && visit(typed)}
      />
      {address ? (
        <article aria-label="Web page">
          <Feed items={FEEDS.news} pictured />
        </article>
      ) : (
        <div className="bookmarks">
          <p>Nothing is fetched: every address shows the same page.</p>
          {BOOKMARKS.map((bookmark) => (
            <button key={bookmark} onClick={() => visit(bookmark)}>
              {bookmark}
            </button>
          ))}
        </div>
      )}
    </>
  );
}
