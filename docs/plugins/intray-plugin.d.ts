/** What a plug-in's module exports as its default. */
export interface Plugin {
  actions?: Record<string, PluginAction>;
  /** Each is a filter in templates: `{{ values.iban | masked }}`. A function cannot fetch. */
  functions?: Record<string, (value: unknown, ...more: unknown[]) => unknown>;
}

export interface PluginAction {
  /** Its name in the workflow editor. */
  label: string;
  /** The editor draws a box for each, which takes text and placeholders. */
  parameters?: { name: string; label: string; multiline?: boolean }[];
  /** Throw to fail. What is returned in `keep` shows on the item, and is there for later actions. */
  run(input: ActionInput): Promise<{ keep?: Record<string, string> } | undefined>;
}

export interface ActionInput {
  parameters: Record<string, string>;
  item: {
    id: string;
    reference: string;
    status: string;
    language: string;
    values: Record<string, unknown>;
    kept: Record<string, string>;
  };
  /** The same on every retry. Pass it on, so that the other side can tell a repeat. */
  callId: string;
}
