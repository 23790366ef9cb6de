/** Only a browser has an address to hand on. */
export default function AddressPanel() {
    return null;
}
