// firebase-functions logs one debug line for each callable request. It captures `console.debug` when it loads, so this
// module must be imported first.
console.debug = () => {};
