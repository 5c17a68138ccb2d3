const { createServer } = require('node:http');
const { createFakeKakao } = require('./app');

const [host, port] = process.argv.slice(2);

createServer(createFakeKakao()).listen(Number(port), host);
