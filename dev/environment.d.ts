/** Whether `npm run dev` started the whole backend. */
declare const __TAKES_UPLOADS__: boolean;

declare module '*?url' {
  const url: string;
  export default url;
}

declare module '*?worker&url' {
  const url: string;
  export default url;
}

declare module '*?worker' {
  const ModuleWorker: new () => Worker;
  export default ModuleWorker;
}
