import { execa } from 'execa';

export async function setup() {
  await execa('npm', ['run', 'build']);
}
