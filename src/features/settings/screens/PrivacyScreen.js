import { Article } from '#src/shared/components/Article.js';

export const PrivacyScreen = () => (
  <Article strings="settings.privacy" topics={['use', 'where', 'model', 'family', 'control']} />
);
