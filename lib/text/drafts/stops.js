export default {
    en: { fault: { tooManyStops: 'You can save up to %{limit} stops. Delete one to add another.' } },
    es: { fault: { tooManyStops: 'Puedes guardar hasta %{limit} paradas. Elimina una para añadir otra.' } },
};
