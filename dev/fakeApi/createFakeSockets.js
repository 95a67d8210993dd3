/** Stands in for the WebSocket of /events. */
export function createFakeSockets() {
  const openSockets = new Set();

  class FakeSocket {
    constructor() {
      openSockets.add(this);
      Promise.resolve().then(() => this.onopen?.());
    }

    send() {
      this.receiveTopics([]);
    }

    receiveTopics(topics) {
      this.onmessage?.({ data: JSON.stringify({ topics }) });
    }

    close(code = 1000) {
      openSockets.delete(this);
      this.onclose?.({ code });
    }
  }

  return {
    socketClass: FakeSocket,
    openSockets,
    announceTopics: (topics) => openSockets.forEach((socket) => socket.receiveTopics(topics)),
  };
}
