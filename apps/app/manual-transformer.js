// Lets the app import a page of the manual. It is parsed here, once, so that no device needs a Markdown parser.
const { lexer } = require('marked');

const isPage = (filename) => filename.endsWith('.md');

/** Each token repeats its source and its children's text, which would make the page three times as large. */
function withoutRepeats(key, value) {
  const isRepeat = key === 'raw' || (key === 'text' && this.tokens?.length > 0 && this.type !== 'heading');
  return isRepeat ? undefined : value;
}

const moduleOf = (markdown) => `module.exports = ${JSON.stringify(lexer(markdown), withoutRepeats)};`;

module.exports = {
  /** For Jest. */
  process: (markdown) => ({ code: moduleOf(markdown) }),
  isPage,
  moduleOf,
};
