import type { FastifyInstance } from 'fastify';
import { sendFault } from '../provider/faults';
import { listMatches, type FeedState } from '../state';
import type { Article } from './articles';
import { listEditorialArticles } from './editorial';
import { listMatchReports } from './matchReports';

export const NEWS_PATH = '/news/feed.json';

function listArticles(state: FeedState): Article[] {
  const generatedMatches = listMatches(state).filter(match => !state.controlledMatches.has(match.id));
  return [
    ...state.addedArticles,
    ...listEditorialArticles(state.getSeasonTime()),
    ...listMatchReports(generatedMatches),
  ].sort((first, second) => second.publishedAt - first.publishedAt);
}

/** Serves the operator's news as a JSON Feed 1.1 document, and a source page for each item. */
export async function registerNewsRoutes(
  app: FastifyInstance,
  { state }: { state: FeedState },
): Promise<void> {
  app.addHook('onRequest', async (_request, reply) => sendFault(state.fault, reply));

  app.get(NEWS_PATH, async (request, reply) => {
    const origin = `http://${request.host}`;
    return reply.type('application/feed+json').send({
      version: 'https://jsonfeed.org/version/1.1',
      title: 'Laneside newsroom',
      items: listArticles(state).map(article => ({
        id: article.id,
        url: `${origin}/news/articles/${article.id}`,
        title: article.title,
        content_text: article.paragraphs.join('\n\n'),
        image: article.coverCode ? `${origin}/images/covers/${article.coverCode}.png` : undefined,
        date_published: new Date(article.publishedAt).toISOString(),
        tags: [article.category, ...article.tags],
      })),
    });
  });

  app.get<{ Params: { id: string } }>('/news/articles/:id', async (request, reply) => {
    const article = listArticles(state).find(candidate => candidate.id === request.params.id);
    return article ? [article.title, ...article.paragraphs].join('\n\n') : reply.callNotFound();
  });
}
