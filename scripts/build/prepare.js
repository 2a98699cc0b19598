// npm runs `prepare` after every install in a checkout, where a build would only cost time. It is
// also the only script that npm runs when another folder installs this package from a git URL.
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');
const { sep } = require('node:path');

const asFolder = (path) => realpathSync(path) + sep;
const startedInCheckout = asFolder(process.env.INIT_CWD ?? '.').startsWith(asFolder('.'));

if (startedInCheckout) process.exit();

// npm passes --global on to its clone, and would end by linking the command to that deleted clone.
if (process.env.npm_config_global === 'true') {
  console.error(
    'npm can’t install this globally from git. Use: npm install -g "$(npm pack -s URL)"',
  );
  process.exit(1);
}
execSync('npm run -s build', { stdio: 'inherit' });
