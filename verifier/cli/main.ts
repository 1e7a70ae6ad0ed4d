import { runCommand } from './runCommand';

// npm runs scripts in the project root, and names the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

void runCommand(process.argv.slice(2), workingDirectory).then(({ exitCode, stdout, stderr }) => {
  if (stdout) console.log(stdout);
  if (stderr) console.error(stderr);
  process.exitCode = exitCode;
});
