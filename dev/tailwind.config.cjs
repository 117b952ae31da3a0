const shared = require('drywake-mobile/config/tailwind');

module.exports = { ...shared, content: [...shared.content, `${__dirname}/controls/*.tsx`] };
