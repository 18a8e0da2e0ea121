import { androidSize, LIMIT_MB } from './bundleSize';

const { bytecode, assets } = androidSize();
const total = bytecode + assets;
const fits = total <= LIMIT_MB;

console.log(
  `Android export: ${bytecode.toFixed(3)} MB of bytecode + ${assets.toFixed(3)} MB of assets = ` +
    `${total.toFixed(3)} MB, ${fits ? 'within' : 'OVER'} the limit of ${LIMIT_MB} MB`,
);
process.exitCode = fits ? 0 : 1;
