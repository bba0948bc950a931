const { createMetroConfig } = require("./createMetro.config");

module.exports = createMetroConfig(__dirname);
