export const NEWS_CATEGORIES = ['roster', 'announcement', 'highlight', 'result'] as const;

export interface Article {
  id: string;
  title: string;
  paragraphs: string[];
  category: (typeof NEWS_CATEGORIES)[number];
  /** Team names and player handles, as an editor types them into a blog engine. */
  tags: string[];
  /** The code of the team or league whose emblem is on the cover. */
  coverCode: string | null;
  publishedAt: number;
}
