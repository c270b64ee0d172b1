import { homedir, hostname } from 'node:os';
import { join } from 'node:path';
import { isEmailAddress } from '@intray/core/answers/email-address';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { StartupError } from './startup-error';

const isAddressOrRange = (entry: string): boolean =>
  ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry);

/** Returns `forms@example.org` for "Town hall <forms@example.org>". */
export function extractAddress(sender: string): string {
  return sender.replace(/^.*<|>$/g, '');
}

const NTLM_DOMAIN_PAIR = /([\w-]+)=([\w-]+)/g;

/** Maps each organisation slug in `list` to its upper-case NetBIOS domain. */
function parseNtlmDomains(list: string): Map<string, string> {
  const domains = new Map<string, string>();
  for (const [, slug = '', domain = ''] of list.matchAll(NTLM_DOMAIN_PAIR))
    domains.set(slug, domain.toUpperCase());
  return domains;
}

const settings = z.object({
  DATABASE_URL: z.string('the address of PostgreSQL, as postgres://user:password@host/database'),
  SECRET: z.string('32 or more random characters, the same on every instance').min(32),
  FORMER_SECRETS: z
    .string()
    .transform((list) => list.split(','))
    .default([]),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'the address that people open, as https://forms.example.org',
    })
    .transform((url) => new URL(url))
    .refine(({ pathname }) => pathname === '/', 'an address without a path')
    .transform(({ origin }) => origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'the mail server for sign-in codes, as smtps://user:password@host',
  }),
  EDITION: z.enum(
    ['hosted', 'self-hosted'],
    'hosted, where anyone can start a trial, or self-hosted',
  ),
  OPERATOR_EMAIL: z
    .string("the operator's e-mail addresses, with commas between them")
    .transform((list) => list.split(',').map((email) => email.trim().toLowerCase()))
    .refine((emails) => emails.every(isEmailAddress), 'e-mail addresses, with commas between them'),
  MAILS_PER_DAY: z.coerce.number('a number above 0').int().positive().default(1_000),
  MAIL_FROM: z
    .string()
    .refine(
      (sender) => isEmailAddress(extractAddress(sender)),
      'an address, as Town hall <forms@example.org>',
    )
    .optional(),
  ALLOWED_HOSTS: z
    .string()
    .default('')
    .transform((list) => list.toLowerCase().match(/[^\s,]+/g) ?? [])
    .refine(
      (list) => list.every((entry) => isAddressOrRange(entry) || /^[\w.-]+$/.test(entry)),
      'host names, IP addresses or ranges, without ports',
    ),
  CALL_TIMEOUT_SECONDS: z.coerce.number('a number above 0').positive().default(15),
  NTLM_DOMAINS: z
    .string()
    .default('')
    .refine(
      (list) => /^[\s,]*$/.test(list.replace(NTLM_DOMAIN_PAIR, '')),
      'pairs such as town-hall=TOWN, with commas between them',
    )
    .transform(parseNtlmDomains),
  NTLM_MACHINE: z.string().default(hostname().replace(/\..*/, '').toUpperCase()),
  NTLM_AUTH: z.string().default('ntlm_auth'),
  FILES_DIR: z.string().default(join(homedir(), '.intray/files')),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url('the address of the S3 server, as https://s3.example.org').optional(),
  ROLE: z
    .enum(['all', 'forms', 'management', 'worker'], 'all, forms, management or worker')
    .default('all'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every(isAddressOrRange),
      'IP addresses or ranges, with commas between them',
    )
    .default(['127.0.0.1', '::1']),
  METRICS_PORT: z.coerce.number('a port number').int().min(1).max(65_535).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(3000),
  SUBMITS_PER_MINUTE: z.coerce.number('a number above 0').int().positive().default(600),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'info, warn, error or silent')
    .default('info'),
});

export type Settings = z.infer<typeof settings> & { MAIL_FROM: string };

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const advice = error.issues.map(({ path, message }) => `Set ${path.join('')} to ${message}.`);
    throw new StartupError(advice.join('\n'));
  }
  return { MAIL_FROM: `Intray <intray@${new URL(data.PUBLIC_URL).hostname}>`, ...data };
}
