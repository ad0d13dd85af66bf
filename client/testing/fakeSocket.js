/** An in-memory WebSocket with the same events. The test plays the server through `FakeSocket.all`. */
export class FakeSocket {
  static all = [];

  static get latest() {
    return FakeSocket.all.at(-1);
  }

  sent = [];
  isOpen = false;
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeSocket.all.push(this);
  }

  send(data) {
    if (!this.isOpen) throw new Error("The socket is not open.");
    this.sent.push(JSON.parse(data));
  }

  // As on Android, a socket that is still connecting takes no notice.
  close() {
    if (this.isOpen) this.drop();
  }

  accept() {
    this.isOpen = true;
    this.onopen();
  }

  deliver(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  admit() {
    this.accept();
    this.deliver({ type: "ready" });
  }

  drop() {
    this.isOpen = false;
    this.isClosed = true;
    this.onclose();
  }
}
