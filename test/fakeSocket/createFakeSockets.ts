/** Runs `callback` after the caller returns, as a network would. */
function deferCall(callback) {
  void Promise.resolve().then(callback);
}

/** Connects the app's `SocketFactory` to the server's socket hub, without a network. */
export function createFakeSockets(hub) {
  const openSockets = new Set();
  let isReachable = true;

  function createSocket(_url, listeners) {
    const socket = {
      send: text => deferCall(() => openSockets.has(socket) && connection.receiveMessage(text)),
      close() {
        if (openSockets.delete(socket)) {
          connection.handleClose();
          deferCall(listeners.onClose);
        }
      },
    };
    const connection = hub.acceptConnection({
      send: text => deferCall(() => openSockets.has(socket) && listeners.onMessage(text)),
      close: socket.close,
    });
    openSockets.add(socket);

    if (isReachable) {
      deferCall(() => openSockets.has(socket) && listeners.onOpen());
    } else {
      socket.close();
    }
    return socket;
  }

  function dropConnections() {
    openSockets.forEach(socket => socket.close());
  }

  return {
    createSocket,
    dropConnections,
    countConnections: () => openSockets.size,

    /** While unreachable, open sockets are dropped and new ones close without opening. */
    setReachable(value) {
      isReachable = value;
      if (!isReachable) {
        dropConnections();
      }
    },
  };
}
