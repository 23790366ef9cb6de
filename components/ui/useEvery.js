import { useEffect } from 'react';

export default function useEvery(period, task) {
    useEffect(() => {
        const timer = setInterval(task, period);
        return () => clearInterval(timer);
    }, [period, task]);
}
