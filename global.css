@tailwind utilities;
