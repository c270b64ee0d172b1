/** `npm run dev:host -- <Intray's address> <API token>`. To a browser, localhost is another site than 127.0.0.1. */
import { hostSite } from './host-site';

const [intray, token] = process.argv.slice(2);
if (!intray || !token) throw new Error("Give Intray's address and an API token.");
await hostSite(new URL(intray).origin, token).listen({ host: 'localhost', port: 3200 });
console.log('List http://localhost:3200 in Settings › Organisation, then open it.');
