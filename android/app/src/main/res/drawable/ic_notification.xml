<!-- Drawn by `npm run icons` -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateX="0" android:translateY="0">
        <path
            android:pathData="M4.5 3.5h3.3l1.9 5.2-1.8 1.7a12 12 0 0 0 5.7 5.7l1.7-1.8 5.2 1.9v3.3a2 2 0 0 1-2 2C9 21.5 2.5 15 2.5 5.5a2 2 0 0 1 2-2zM14 10l6-6M20 2.8a1.2 1.2 0 1 0 0 2.4 1.2 1.2 0 0 0 0-2.4z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.5"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
    </group>
</vector>
