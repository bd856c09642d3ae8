const listeners = new Map();
const templates = new Map();

function listen(event, callback) {
  listeners.set(event, [...(listeners.get(event) ?? []), callback]);
  return () =>
    listeners.set(
      event,
      listeners.get(event).filter((other) => other !== callback),
    );
}

/** Takes a moment, as a head unit does, and notes a call that starts before the last has ended. */
async function slowly(change) {
  if (headUnit.busy) headUnit.overlaps++;
  headUnit.busy = true;
  await new Promise((resolve) => setTimeout(resolve, 2));
  headUnit.busy = false;
  change();
}

/** The native side of the car library. */
export const headUnit = {
  stack: [],
  busy: false,
  overlaps: 0,
  connected: false,
  emit(event, payload) {
    if (event.startsWith("did"))
      Object.assign(headUnit, { connected: event === "didConnect", stack: [] });
    for (const listener of listeners.get(event) ?? []) listener(payload);
  },
};

const create = (config) => templates.set(config.id, config);

const HYBRID_OBJECTS = {
  AutoPlay: {
    addListener(event, callback) {
      if (event === "didConnect" && headUnit.connected) callback();
      return listen(event, callback);
    },
    addListenerRenderState: listen,
    setRootTemplate: (id) =>
      slowly(() => {
        for (const removed of headUnit.stack.splice(0, headUnit.stack.length, templates.get(id)))
          removed.onPopped();
      }),
    pushTemplate: (id) => slowly(() => headUnit.stack.push(templates.get(id))),
    popTemplate: () => slowly(() => headUnit.stack.pop().onPopped()),
  },
  GridTemplate: {
    createGridTemplate: create,
    updateGridTemplateButtons: (id, buttons) =>
      slowly(() => Object.assign(templates.get(id), { buttons })),
  },
  ListTemplate: {
    createListTemplate: create,
    updateListTemplateSections: (id, sections) =>
      slowly(() => Object.assign(templates.get(id), { sections })),
  },
  MessageTemplate: { createMessageTemplate: create },
};

/** The library also sets up maps, clusters and voice, which only add listeners. */
export const createHybridObject = (name) =>
  HYBRID_OBJECTS[name] ?? new Proxy({}, { get: () => () => () => {} });
