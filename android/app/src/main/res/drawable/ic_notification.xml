<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="66"
    android:viewportHeight="66">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="1"
        android:translateY="11">
        <path
            android:pathData="M5,22 a17,17 0 1,1 34,0 a17,17 0 1,1 -34,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
        <path
            android:pathData="M25,22 a17,17 0 1,1 34,0 a17,17 0 1,1 -34,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="7" />
    </group>
</vector>
