/** @type {import('./intray-plugin').Plugin} */
export default {
  actions: {
    openTicket: {
      label: 'Open a ticket',
      parameters: [
        { name: 'url', label: 'Address of the ticket system' },
        { name: 'title', label: 'Title' },
      ],
      async run({ parameters, item, callId }) {
        const response = await fetch(parameters.url, {
          method: 'POST',
          headers: { 'content-type': 'application/json', 'idempotency-key': callId },
          body: JSON.stringify({ title: parameters.title, reference: item.reference }),
        });
        if (!response.ok) throw new Error(`The ticket system answered ${response.status}`);
        const { number } = await response.json();
        console.log('Opened ticket', number);
        return { keep: { Ticket: number } };
      },
    },
  },

  functions: {
    masked: (value) => String(value ?? '').replace(/.(?=.{4})/g, '•'),
  },
};
