const { getDefaultConfig } = require("expo/metro-config");
const migrations = require("./drizzle/meta/_journal.json");

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push("sql");

// Babel inlines the migrations' SQL, where Metro's cache cannot see it change.
config.cacheVersion = JSON.stringify(migrations);

module.exports = config;
