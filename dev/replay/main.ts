import { messageOf, runReplayCommand } from './command';

// npm runs scripts in the project's root, and passes on where the user really is.
runReplayCommand(process.argv.slice(2), process.env.INIT_CWD ?? '.').then(
  // Unlike a bare write, console.log doesn't mind a reader such as `head` closing the pipe.
  (output) => console.log(output.trimEnd()),
  (error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  },
);
