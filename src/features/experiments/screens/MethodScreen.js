import { Article } from '#src/shared/components/Article.js';

export const MethodScreen = () => (
  <Article
    strings="results.method"
    topics={['windows', 'validDays', 'verdict', 'sureness', 'coinFlip', 'rounds', 'limits']}
  />
);
